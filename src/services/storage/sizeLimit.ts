export { getByteLength, takeWithinBytes } from './storageDefinition';
