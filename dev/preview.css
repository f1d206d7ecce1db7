/* A browser's search and selection reach text that is merely transparent. */
[data-testid='locked-content'] {
  display: none !important;
}

/* A stack marks its top card visible, even inside a card that an outer stack has hidden. */
[style*='visibility: visible'] {
  visibility: inherit !important;
}

/* A phone detaches the tabs that are not in front. A browser only stacks them behind it. */
[aria-hidden='true'][style*='z-index: -1'] {
  visibility: hidden;
}

/* The box around a text field shows the focus. A browser would draw a second outline. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on, and draws this teal instead. */
[style*='background-color: rgb(0, 150, 136)']:has(+ [role='switch']) {
  background-color: white !important;
}
