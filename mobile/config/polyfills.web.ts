// Browsers have Intl and crypto of their own.
export {}
