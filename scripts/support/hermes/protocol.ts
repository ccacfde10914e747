/** Starts the line on which the VM prints a task's result as JSON. Bytes travel as `{ base64 }`. */
export const RESULT_PREFIX = 'result: ';
