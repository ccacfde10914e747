// A camera that films someone going through a stack of pages. It waits for the app as a person would, which a
// recorded file cannot, so a busy machine makes the film longer and changes nothing else.

const SHOTS = ['clear', 'turning', 'under a hand', 'blurred', 'shaded', 'bare desk'];
/** A patch in each frame's corner says what it shows: red is the page's number, and green the shot. */
const LEVELS = 20;

function film({ SHOTS, LEVELS }) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 672, height: 896 });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  const words = 'the rent is paid on first day of each month and tenant keeps all rooms in good order'.split(
    ' ',
  );
  const box = (color, ...place) => Object.assign(pen, { fillStyle: color }).fillRect(...place);

  function drawPage(number, left) {
    box('#F0EEE8', left, 0, 500, 700);
    Object.assign(pen, { fillStyle: '#1C1E24', font: '11px sans-serif' });
    let seed = 7919 * number;
    const word = () => words[(seed = (seed * 16807) % 2147483647) % words.length];
    for (let y = 70; y < 640; y += 16)
      pen.fillText(Array.from({ length: 17 }, word).join(' '), left + 50, y, 400);
  }

  function draw(number, shot, progress = 0) {
    box('#4B4038', 0, 0, 672, 896);
    pen.save();
    pen.translate(...(shot === 'shaded' ? [110, 80] : [96, 90]));
    pen.rotate(0.03);
    if (shot !== 'bare desk') drawPage(number, 0);
    if (shot === 'turning') drawPage(number - 1, -600 * progress);
    if (shot === 'turning' || shot === 'under a hand') box('#D9A585', 250 - 600 * progress, 380, 180, 600);
    pen.restore();
    if (shot === 'shaded') box('#00000060', 0, 0, 672, 896);
    if (shot === 'blurred') Object.assign(pen, { filter: 'blur(2px)' }).drawImage(canvas, 0, 0);
    pen.filter = 'none';
    box(`rgb(${LEVELS * number} ${LEVELS * SHOTS.indexOf(shot)} 60)`, 0, 0, 16, 16);
  }

  let looks = 0;
  const { prototype } = OffscreenCanvasRenderingContext2D;
  const { drawImage } = prototype;
  prototype.drawImage = function (source, ...place) {
    if (source instanceof HTMLVideoElement) looks++;
    drawImage.call(this, source, ...place);
  };

  const nextFrame = () => new Promise((resolve) => setTimeout(resolve, 100));
  /** Holds a shot for that many looks, and long enough to be steady. A turning page moves on at each look. */
  window.show = async (number, shot, times = 0) => {
    const [first, until] = [looks, Date.now() + (times && 1200)];
    do {
      draw(number, shot, shot === 'turning' ? (looks - first + 1) / (times + 1) : 0);
      await nextFrame();
    } while (looks < first + times || (shot !== 'turning' && Date.now() < until));
  };
  navigator.mediaDevices.getUserMedia = async () => {
    const stream = canvas.captureStream();
    draw(0, 'bare desk');
    return stream;
  };
}

export async function filmTurnedPages(page) {
  await page.addInitScript(film, { SHOTS, LEVELS });
  return (...shot) => page.evaluate((shot) => window.show(...shot), shot);
}

/** What a stored photo shows. */
export async function shotIn(page, path) {
  const [red, green] = await page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    const pen = new OffscreenCanvas(16, 16).getContext('2d');
    pen.drawImage(await createImageBitmap(await (await folder.getFileHandle(names.at(-1))).getFile()), 0, 0);
    return [...pen.getImageData(6, 6, 1, 1).data];
  }, path.split('/'));
  return `${Math.round(red / LEVELS)}, ${SHOTS[Math.round(green / LEVELS)]}`;
}
