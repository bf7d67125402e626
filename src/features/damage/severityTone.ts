import {isSevere, type Severity} from '../../domain/damageReport';
import type {Tone} from '../../theme';

export function getSeverityTone(severity: Severity | null): Tone {
  if (isSevere(severity)) {
    return 'problem';
  }
  return severity === 'moderate' ? 'service' : 'other';
}
