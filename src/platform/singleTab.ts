/**
 * Resolves once this copy of the app has the user's data to itself. `onTaken` is called if another
 * has it for now. A phone runs only one copy.
 */
export const claimData = async (_onTaken: () => void) => {}
