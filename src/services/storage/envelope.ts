export { decodeValue, encodeValue, STORAGE_VERSION } from './storageDefinition';
