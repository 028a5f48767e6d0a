import { useActionSheet } from '@expo/react-native-action-sheet';
import { render, renderHook, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import FeedbackProvider from './feedback/FeedbackProvider';
import Popup from './Popup';
import SliderField from './SliderField';
import usePickPhoto from './usePickPhoto';

jest.mock('@expo/react-native-action-sheet', () => ({ useActionSheet: jest.fn() }));
jest.mock('../api/permissions');
jest.mock('../api/photoPicker');
jest.mock('../api/photoStore');

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={INSETS}>
        <PaperProvider>
            <FeedbackProvider>{children}</FeedbackProvider>
        </PaperProvider>
    </SafeAreaInsetsContext>
);

test('what a pop-up can cover is never flattened away, so covering it detaches nothing', async () => {
    render(<Popup title="Question" />, { wrapper });
    await screen.findByText('Question');
    const coverable = screen.UNSAFE_root.findAll(({ props }) => 'inert' in props);
    expect(new Set(coverable.map(({ props }) => props.inert))).toEqual(new Set([true, false]));
    coverable.forEach(({ props }) => expect(props.collapsable).toBe(false));
});

test('a sheet sizes its own panel, and leaves the surface around it to fit', async () => {
    render(<Popup sheet title="Sheet" />, { wrapper });
    expect(await screen.findByLabelText('Sheet')).toHaveStyle({ width: 520, maxWidth: '100%' });
    expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: '100%' });
});

test('a slider is named by the prop that a native view reads', () => {
    render(<SliderField label="Size" value={1} min={0} max={2} />);
    expect(screen.getByLabelText('Size')).toHaveProp('accessibilityLabel', 'Size');
});

test('the choice of photo source stays above the navigation bar', async () => {
    const showActionSheetWithOptions = jest.fn((options, pick) => pick(options.cancelButtonIndex));
    useActionSheet.mockReturnValue({ showActionSheetWithOptions });
    const { result } = renderHook(usePickPhoto, { wrapper });
    expect(await result.current.choose()).toBeNull();
    expect(showActionSheetWithOptions.mock.calls[0][0].containerStyle).toEqual({
        paddingBottom: INSETS.bottom,
    });
});
