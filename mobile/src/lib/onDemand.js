// Not React's `lazy`, which holds a fallback for 300 ms even when the code is here, and remembers a failed download.
import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * A component whose code comes from `load`, an import of a module that has it as its default export. It draws
 * `fallback` meanwhile, and hands a failure to `onFailure`, or else to the error boundary above.
 * `preload` fetches it ahead of need, and gives nothing if that failed.
 */
export function onDemand(load) {
  let loaded;
  const fetchModule = async () => (loaded ??= await load());

  function OnDemand({ fallback, onFailure, ...props }) {
    const [module, setModule] = useState(loaded);
    const { showBoundary } = useErrorBoundary();
    const fail = useEffectEvent(onFailure ?? showBoundary);
    useEffect(() => void fetchModule().then(setModule, (error) => fail(error)), []);
    return module ? <module.default {...props} /> : fallback;
  }

  // A download that fails now is tried again when it is needed.
  OnDemand.preload = () => fetchModule().catch(() => {});
  return OnDemand;
}
