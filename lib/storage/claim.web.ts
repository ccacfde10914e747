const LOCK = 'flatleaf-library';

let claimed: Promise<void> | undefined;

/** Resolves once no other tab has the library, and keeps it until this tab closes. */
export function claimStorage(onWait: () => void): Promise<void> {
  claimed ??= new Promise((resolve) => {
    // After a reload the old page holds the lock for a moment, which is not worth a message.
    const timer = setTimeout(onWait, 1000);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      void navigator.storage.persist();
      resolve();
      return new Promise(() => {});
    });
  });
  return claimed;
}
