import { APPEARANCES } from '../../src/domain/settings';
import { SCENARIOS } from '../scenarios/scenarios';
import { BILLING_MODES } from '../services/createFakeBilling';

export const URL_PARAMETERS = {
  scenario: Object.keys(SCENARIOS) as (keyof typeof SCENARIOS)[],
  premium: ['1', '0'],
  appearance: APPEARANCES,
  billing: BILLING_MODES,
  notifications: ['granted', 'denied'],
  camera: ['granted', 'denied'],
} as const;

type ParameterName = keyof typeof URL_PARAMETERS;
type ParameterValue<Name extends ParameterName> = (typeof URL_PARAMETERS)[Name][number];

export function readUrlParameter<Name extends ParameterName>(
  name: Name,
): ParameterValue<Name> | undefined {
  const allowedValues: readonly ParameterValue<Name>[] = URL_PARAMETERS[name];
  const value = new URLSearchParams(location.search).get(name);
  return allowedValues.find((allowedValue) => allowedValue === value);
}

export function removeUrlParameter(name: ParameterName): void {
  const url = new URL(location.href);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
}
