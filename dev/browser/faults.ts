type Fault = "open" | "read" | "write" | "shareFails" | "shareHangs";

/** Switch one on from the browser's console: `localStorage.fault = "write"`. */
export const hasFault = (fault: Fault) => localStorage.getItem("fault") === fault;
