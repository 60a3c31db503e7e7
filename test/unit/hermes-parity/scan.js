import { detectEdges, findPage, snapCorner } from '../../../scanner/edges';
import { finishPage } from '../../../scanner/page';
import { runToEnd } from '../../../scanner/slices';

const LOOKS = [{}, { colour: true, quarterTurns: 1 }];

/** Every stage of a scan, for scenes whose frames hold their bytes as plain arrays. */
export default (scenes) =>
  scenes.map(({ frame: plain, corners }) => {
    const frame = { ...plain, data: new Uint8Array(plain.data) };
    return {
      live: detectEdges(frame),
      captured: findPage(frame),
      snapped: snapCorner(frame, corners, 0, 8),
      pages: LOOKS.map((look) => runToEnd(finishPage(frame, corners, look))).map((page) => ({
        ...page,
        data: Array.from(page.data),
      })),
    };
  });
