// A browser offers no face or fingerprint check without an account.
export const hasBiometrics = async () => false;

export const confirmWithBiometrics = async () => false;
