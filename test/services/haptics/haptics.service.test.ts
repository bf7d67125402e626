import {trigger} from 'react-native-haptic-feedback';
import {createHaptics} from '../../../src/services/haptics/haptics.service';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

describe('playFeedback', () => {
  it.each([
    ['selection', 'impactMedium'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
    ['error', 'notificationError'],
  ])('plays %s as %s', (kind, expectedType) => {
    createHaptics().playFeedback(kind);

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
  });
});
