import { disk } from './fileSystem';
import { memoryStorage } from '../../fakes/memoryStorage';

export const asyncStorage = memoryStorage();

asyncStorage.before = async (operation) => {
  if (operation === 'write' && disk.isFull) throw new Error('database or disk is full');
};
