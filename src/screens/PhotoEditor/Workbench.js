import isEqual from 'lodash/isEqual';
import Blend from 'lucide-react-native/icons/blend';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Crop from 'lucide-react-native/icons/crop';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import BarButton from '../../components/BarButton';
import Screen from '../../components/Screen';
import Tabs from '../../components/Tabs';
import useUndoHistory from '../../components/useUndoHistory';
import { faceChanges } from '../../photo/faceCrop';
import { GUTTER } from '../../styles/common';
import Stage from './stage/Stage';
import Toolbar from './Toolbar';
import CropTool from './tools/CropTool';
import FacesTool from './tools/FacesTool';
import FeatherTool from './tools/FeatherTool';
import FiltersTool from './tools/FiltersTool';
import OutlineTool from './tools/OutlineTool';
import ShapeTool from './tools/ShapeTool';
import useCutOut from './useCutOut';
import useFaces from './useFaces';
import useFinish from './useFinish';

const TOOLS = [
    { id: 'faces', label: 'Faces', icon: ScanFace, Panel: FacesTool },
    { id: 'shape', label: 'Shape', name: 'Shape crop', icon: Shapes, Panel: ShapeTool },
    { id: 'crop', label: 'Crop', name: 'Manual crop', icon: Crop, Panel: CropTool },
    { id: 'outline', label: 'Outline', icon: CircleDot, Panel: OutlineTool },
    { id: 'feather', label: 'Feather', icon: CircleDashed, Panel: FeatherTool },
    { id: 'filters', label: 'Filters', icon: Blend, Panel: FiltersTool },
];

/** What the stage shows: the result, the face boxes, the crop frame or the lasso. */
function viewOf({ toolId, mode, layer, faces }) {
    if (toolId === 'crop') return mode ?? 'frame';
    const choosing = mode === 'boxes' || layer.faceIndex === null;
    return toolId === 'faces' && faces.list.length > 0 && choosing ? 'boxes' : 'result';
}

export default function Workbench({ photo, original, justTaken }) {
    const [layer, setLayer] = useState(original);
    const history = useUndoHistory(layer, setLayer);
    const [toolId, setToolId] = useState('faces');
    const [mode, setMode] = useState(null);
    const [comparing, setComparing] = useState(false);
    const faces = useFaces(original.sourceUri, original.faceIndex !== null);
    const view = viewOf({ toolId, mode, layer, faces });
    const cutOut = useCutOut(photo, layer, history.change, view === 'result');
    // A photo that was just taken exists nowhere else.
    const finish = useFinish(photo, layer, justTaken || !isEqual(layer, original));

    function openTool(id) {
        setToolId(id);
        setMode(null);
        if (id === 'faces') faces.find();
    }

    function chooseFace(index) {
        history.change(faceChanges(layer, photo.size, faces.list, index));
        setMode(null);
    }

    async function toggleBackground() {
        // Boxes and the crop frame lie on the untouched photo, and would hide what just happened.
        if ((await cutOut.toggle()) && view !== 'result') openTool('outline');
    }

    const done = async () => (await cutOut.settle()) && finish.done();
    const bench = { photo, layer, change: history.change, faces, chooseFace, view, setMode };
    const { Panel } = TOOLS.find(({ id }) => id === toolId);

    return (
        <Screen title="Photo" actions={<BarButton label="Done" onPress={done} />}>
            <Toolbar
                history={history}
                cutOut={cutOut.on}
                onToggleBackground={toggleBackground}
                onCompare={setComparing}
            />
            <Stage {...bench} comparing={comparing} masking={cutOut.pending} />
            <Tabs tabs={TOOLS} value={toolId} onChange={openTool} />
            <ScrollView key={toolId} style={look.panel} contentContainerStyle={look.controls}>
                <Panel {...bench} onEveryFace={() => finish.everyFace(faces.list)} />
            </ScrollView>
        </Screen>
    );
}

const look = StyleSheet.create({
    // One height for every tool, so that the photo stays put.
    panel: { flexGrow: 0, height: 184 },
    controls: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
    },
});
