/** Raised when a change to the API would make an older app or server misread the other. */
export const PROTOCOL = 1;
