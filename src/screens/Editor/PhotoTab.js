import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import PillButton from '../../components/PillButton';
import LibraryRefusal from './LibraryRefusal';
import Panel from './Panel';
import PlacementControls from './PlacementControls';

export default function PhotoTab({ design, scene, change, photos }) {
    const buttons = design.photo
        ? [
              { label: 'Edit photo', icon: Pencil, onPress: () => photos.edit(design.photo) },
              { label: 'Replace', icon: Replace, tone: 'soft', onPress: photos.choose },
              {
                  label: 'Remove',
                  icon: Trash,
                  tone: 'soft',
                  onPress: () => change({ photo: null }),
              },
          ]
        : [
              { label: 'Library', icon: Images, onPress: () => photos.pickFrom('library') },
              { label: 'Camera', icon: Camera, onPress: () => photos.pickFrom('camera') },
          ];

    return (
        <Panel>
            <LibraryRefusal />
            <View style={look.buttons}>
                {buttons.map((button) => (
                    <PillButton key={button.label} {...button} style={look.button} />
                ))}
            </View>
            <Label kind="note">
                {design.photo
                    ? 'Drag, pinch and turn the photo on the canvas.'
                    : 'Cut out a face, a pet or anything else. Your text becomes its caption.'}
            </Label>
            {design.photo && <PlacementControls name="photo" {...{ design, scene, change }} />}
        </Panel>
    );
}

const look = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    button: { flexGrow: 1, paddingHorizontal: 8 },
});
