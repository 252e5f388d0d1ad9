// A phone's code is all in one file already.
export {}
