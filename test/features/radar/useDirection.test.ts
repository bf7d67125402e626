import {renderHook, waitFor} from '@testing-library/react-native';
import {makeMutable} from 'react-native-reanimated';
import {useDirection} from '../../../src/features/radar/hooks/useDirection';

describe('useDirection', () => {
  it('renders only for the compass sample that changes the direction', async () => {
    const headingDegrees = makeMutable(0);
    const useDirectionSpy = jest.fn(useDirection);
    const {result} = renderHook(() => useDirectionSpy(0, headingDegrees));
    await waitFor(() => expect(result.current.direction).toBe('ahead'));
    useDirectionSpy.mockClear();

    for (const degrees of [5, 355, 12, 24, 90]) {
      headingDegrees.set(degrees);
      await new Promise(requestAnimationFrame);
    }

    await waitFor(() => expect(result.current.direction).toBe('left'));
    expect(
      useDirectionSpy.mock.results.map(({value}) => value.direction),
    ).not.toContain('ahead');
  });
});
