interface SkiaObject {
  dispose(): void;
}

/** Marks a Skia object to be disposed when the work ends, and hands it back. */
export type Keep = <Kept extends SkiaObject>(object: Kept) => Kept;

/** Runs `work`, then disposes everything that it kept, also when it throws. */
export function disposing<Result>(work: (keep: Keep) => Result): Result {
  const kept: SkiaObject[] = [];
  try {
    return work((object) => {
      kept.push(object);
      return object;
    });
  } finally {
    kept.reverse().forEach((object) => object.dispose());
  }
}

/** For the result of work that has to be done again. */
export function disposeIfImage(result: unknown): void {
  (result as Partial<SkiaObject> | null | undefined)?.dispose?.();
}
