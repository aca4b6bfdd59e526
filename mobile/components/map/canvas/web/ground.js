// The dotted ground under the web map, which shows movement where there is nothing else to see.
// The browser slides it for nothing, while the same pattern in WebGL took a third of each frame.
import { mapColors } from '../../../../constants/mapTheme';
import { offsetFrom } from '../../../../utils/map/camera';

const STEP = 32;

export function createGround(camera) {
    const element = document.createElement('div');
    Object.assign(element.style, {
        position: 'absolute',
        inset: `-${STEP}px`,
        background: `radial-gradient(${mapColors.grid} 1px, ${mapColors.land} 1.7px) 0 0 / ${STEP}px ${STEP}px`,
        willChange: 'transform',
    });
    const shift = { x: 0, y: 0 };
    let last = camera;
    return {
        element,
        follow(now) {
            const moved = offsetFrom(now, last);
            last = now;
            shift.x = (shift.x + moved.x) % STEP;
            shift.y = (shift.y + moved.y) % STEP;
            element.style.transform = `translate(${Math.round(shift.x)}px, ${Math.round(shift.y)}px)`;
        },
    };
}
