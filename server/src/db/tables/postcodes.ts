export type PostcodesTables = object;
