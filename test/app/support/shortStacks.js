// In development React records a stack for every element that it makes, and Jest's run 100 deep.
Error.stackTraceLimit = 10;
