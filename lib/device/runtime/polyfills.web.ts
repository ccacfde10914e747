// Browsers have everything that polyfills.ts gives Hermes.
export {};
