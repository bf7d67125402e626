import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';

/** Opens the `SelectField` labelled `fieldLabel` and presses `optionLabel`. */
export async function selectOption(
  fieldLabel: string | RegExp,
  optionLabel: string,
) {
  // The dropdown shows its options only after it has been measured.
  View.prototype.measureInWindow.mockImplementation(callback =>
    callback(0, 0, 200, 48),
  );
  fireEvent.press(await screen.findByLabelText(fieldLabel));
  fireEvent.press(await screen.findByLabelText(optionLabel));
}
