import {useState} from 'react';
import {TEST_USERS, type TestUserKey} from '../../testUsers';
import type {PreviewControls} from '../previewControls';
import {useObservableValue} from '../useObservableValue';

interface AccountPickerProps {
  controls: PreviewControls;
}

export function AccountPicker({controls}: AccountPickerProps) {
  const signedInEmail = useObservableValue(controls.signedInEmail);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleSignIn(userKey: TestUserKey) {
    setIsSigningIn(true);
    setErrorMessage(null);
    controls
      .signIn(userKey)
      .catch((error: Error) => setErrorMessage(error.message))
      .finally(() => setIsSigningIn(false));
  }

  return (
    <>
      <div className="accounts">
        {TEST_USERS.map(({key, email, password, displayName, role}) => (
          <button
            key={key}
            title={`${email} / ${password}`}
            aria-pressed={email === signedInEmail}
            disabled={isSigningIn}
            onClick={() => handleSignIn(key)}
          >
            {displayName} <small>{role ?? 'not an operator'}</small>
          </button>
        ))}
      </div>
      {errorMessage && !signedInEmail && <p role="alert">{errorMessage}</p>}
    </>
  );
}
