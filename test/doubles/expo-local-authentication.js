import { phone } from './phone';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const getEnrolledLevelAsync = async () => phone.biometrics.level;

/** A refusal resolves, with `success: false`. */
export async function authenticateAsync(options) {
  phone.biometrics.prompts.push(options);
  return phone.biometrics.answer;
}
