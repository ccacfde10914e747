function provide(owner: object, name: string, value: unknown): void {
  if (!(name in owner)) Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

/** Supplies what the PDF and HTML libraries use and some version of Hermes lacks. Whatever exists is kept. */
export function installPolyfills(getRandomValues: (bytes: Uint8Array) => Uint8Array): void {
  provide(globalThis, 'crypto', {});
  provide(globalThis.crypto, 'getRandomValues', getRandomValues);

  // @libpdf/core interns PDF names through these two. Never freeing a name is within their contract.
  provide(
    globalThis,
    'WeakRef',
    class {
      constructor(private readonly target: object) {}
      deref() {
        return this.target;
      }
    },
  );
  provide(
    globalThis,
    'FinalizationRegistry',
    class {
      register() {}
    },
  );

  provide(Array.prototype, 'at', function (this: unknown[], index: number) {
    return this[index < 0 ? this.length + index : index];
  });
  provide(Array.prototype, 'toReversed', function (this: unknown[]) {
    return [...this].reverse();
  });
}
