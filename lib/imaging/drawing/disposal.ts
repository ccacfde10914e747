interface SkiaObject {
  dispose(): void;
}

/** Marks a Skia object to be disposed when the work ends, and hands it back. */
export type DisposeLater = <Held extends SkiaObject>(object: Held) => Held;

/** Runs `work`, then disposes everything that it marked, also when it throws. */
export function disposing<Result>(work: (disposeLater: DisposeLater) => Result): Result {
  const marked: SkiaObject[] = [];
  try {
    return work((object) => {
      marked.push(object);
      return object;
    });
  } finally {
    marked.reverse().forEach((object) => object.dispose());
  }
}

/** For the result of work that has to be done again. */
export function disposeIfImage(result: unknown): void {
  (result as Partial<SkiaObject> | null | undefined)?.dispose?.();
}
