/** The reader's page may fetch nothing, and may neither move its base nor send a form. */
export const READER_POLICY_TAG = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">`;
