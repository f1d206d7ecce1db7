import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { TextInput } from 'react-native';

/** The bit of `compareDocumentPosition` that is set if the argument comes later in the view tree. */
const DOCUMENT_POSITION_FOLLOWING = 4;

/** A `TextInput`'s ref is a DOM-like node, which its type does not declare. */
type InputNode = TextInput & { compareDocumentPosition(other: TextInput): number };

function isBefore(first: TextInput, second: TextInput): boolean {
  return ((first as InputNode).compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING) !== 0;
}

function createSequence() {
  const inputs: TextInput[] = [];
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    /** Inserts `input` by its position on the screen. Returns a function that removes it. */
    addInput(input: TextInput) {
      const index = inputs.findIndex((other) => isBefore(input, other));
      inputs.splice(index === -1 ? inputs.length : index, 0, input);
      notifyListeners();
      return () => {
        inputs.splice(inputs.indexOf(input), 1);
        notifyListeners();
      };
    },
    findNextInput(input: TextInput | null) {
      const index = input ? inputs.indexOf(input) : -1;
      return index === -1 ? undefined : inputs[index + 1];
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const SequenceContext = createContext(createSequence());

/** Links the text fields below it, so that Next leads through them. Screens and sheets have one. */
export function FieldSequence({ children }: { children: ReactNode }) {
  const [sequence] = useState(createSequence);
  return <SequenceContext value={sequence}>{children}</SequenceContext>;
}

/** Adds the input to the enclosing sequence, and returns the input that follows it, if any. */
export function useNextInput(inputRef: RefObject<TextInput | null>): TextInput | undefined {
  const { addInput, findNextInput, subscribe } = use(SequenceContext);
  useEffect(
    () => (inputRef.current ? addInput(inputRef.current) : undefined),
    [addInput, inputRef],
  );
  return useSyncExternalStore(subscribe, () => findNextInput(inputRef.current));
}
