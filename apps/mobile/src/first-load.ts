// A phone has all its code on board; only browsers download it in parts.
export {};
