/** The addresses of the browser's build, which vite.config.ts writes into the server's. */
declare const FIRST_LOAD: { scripts: string[]; styles: string[] }
