/** Runs serialized worklets in a separate context, with the restrictions of a phone's UI thread. */
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import { createContext, runInContext } from 'node:vm';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const context = createContext({ performance });

/** Worklets on a phone, whose variants for Jest lack the directive. */
const LIBRARY_WORKLETS = [cancelAnimation];

/** The function of the JS thread that each stub stands for. */
const remoteFunctions = new WeakMap();

function createRemoteStub(remoteFunction) {
  const stub = () => {
    throw new Error(`${remoteFunction.name} is not a worklet, but the UI thread called it`);
  };
  remoteFunctions.set(stub, remoteFunction);
  return stub;
}

export function isAppWorklet(value) {
  return value?.__initData?.location.includes('node_modules') === false;
}

function copyFunction(original) {
  if (original === scheduleOnRN) {
    return (stub, ...args) => scheduleOnRN(remoteFunctions.get(stub), ...args);
  }
  if (LIBRARY_WORKLETS.includes(original)) return original;
  if (!original.__workletHash) return createRemoteStub(original);
  if (!isAppWorklet(original)) return original;
  const worklet = runInContext(`(${original.__initData.code})`, context);
  const scope = { __closure: copyToUiRuntime(original.__closure), _recur: worklet };
  return Object.assign(worklet.bind(scope), original);
}

/** Returns what the UI thread receives for `value`. */
export function copyToUiRuntime(value) {
  if (typeof value === 'function') return copyFunction(value);
  if (Array.isArray(value)) return value.map(copyToUiRuntime);
  const isCopied = isPlainObject(value) && !value._isReanimatedSharedValue;
  return isCopied ? mapValues(value, copyToUiRuntime) : value;
}
