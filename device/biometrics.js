import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { onErrand } from './errands';

export const hasBiometrics = async () =>
  (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;

/** The phone's own PIN never counts: whoever borrows the phone may know it. */
export async function confirmWithBiometrics(promptMessage) {
  const result = await onErrand(() =>
    authenticateAsync({
      promptMessage,
      cancelLabel: 'Use passcode',
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    }),
  );
  return result.success;
}
