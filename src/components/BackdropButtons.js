import Grid from 'lucide-react-native/icons/grid-2x2';
import { useDispatch, useSelector } from 'react-redux';
import { setBackdrop } from '../store/actions/preferences';
import { selectPreferences } from '../store/selectors';
import palette from '../styles/palette';
import { BACKDROPS } from './Backdrop';
import Swatch from './Swatch';

export default function BackdropButtons() {
    const dispatch = useDispatch();
    const { backdrop } = useSelector(selectPreferences);
    return BACKDROPS.map(({ id, label, color }) => (
        <Swatch
            key={id}
            label={label}
            color={color ?? palette.white}
            selected={id === backdrop}
            onPress={() => dispatch(setBackdrop(id))}
        >
            {!color && <Grid size={18} color={palette.softInk} aria-hidden />}
        </Swatch>
    ));
}
