// Browsers wake nothing; this twin keeps location sharing out of the first download.
export {};
