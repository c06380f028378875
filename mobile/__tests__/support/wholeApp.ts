// The whole app draws whenever the real server answers or one of its timers fires, which no `act` can enclose.
// So these tests wait for what shows, and tell React that they do not queue its updates by hand.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})
