/** An import that nobody watches or cancels. */
export const idleJob = { report() {}, async breathe() {} };
