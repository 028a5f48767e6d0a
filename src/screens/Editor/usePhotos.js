import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import usePickPhoto from '../../components/usePickPhoto';
import { newPhotoLayer } from '../../photo/layer';
import { flushDraft } from '../../store/actions/draft';

/** The ways into the Photo editor. `restored` says that the app was killed with this draft open. */
export default function usePhotos(restored) {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const picker = usePickPhoto();

    const edit = (layer, justTaken) => navigation.navigate('PhotoEditor', { layer, justTaken });

    async function editPicked(pick) {
        // Android may kill the app while the picker or the camera is in front.
        await dispatch(flushDraft());
        const photo = await pick();
        if (photo) edit(newPhotoLayer(photo), photo.justTaken);
    }

    const resume = useEffectEvent(() => editPicked(picker.recover));
    useEffect(() => {
        if (restored) resume();
    }, [restored]);

    return {
        edit,
        choose: () => editPicked(picker.choose),
        pickFrom: (kind) => editPicked(() => picker.pickFrom(kind)),
    };
}
