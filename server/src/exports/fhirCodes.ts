import type { Coding } from '@medplum/fhirtypes';

export const LOINC_STEPS: Coding = { system: 'http://loinc.org', code: '55423-8' };
export const UCUM = 'http://unitsofmeasure.org';
export const HL7 = 'http://terminology.hl7.org/CodeSystem';
export const CATEGORY = `${HL7}/observation-category`;

export const localCoding = (base: string, system: string, code: string): Coding => ({
  system: `${base}/CodeSystem/${system}`,
  code,
});
