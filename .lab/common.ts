import fs from 'node:fs';
import { openPhoto } from '@/lib/imaging/import/photo';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { loadGraphics } from '@/scripts/support/nodeGraphics';
export const G = globalThis as any;
export const setT = (s='') => G.P = Object.fromEntries(s.split(',').filter(Boolean).map(x=>x.split('=')).map(([k,v])=>[k,+v]));
setT(process.env.T);
G.T = (k, d) => G.P[k] ?? d; G.D = null;
G.DBG = (k, f) => { if (G.D) (G.D[k] ??= []).push(f()); };
export async function each(re, work) {
  const g = await loadGraphics();
  for (const l of fs.readFileSync('/tmp/b/det.jsonl','utf8').trim().split('\n')) {
    const d = JSON.parse(l); if (!new RegExp(re).test(d.file)) continue;
    const { image, focalLength } = await openPhoto(g, fs.readFileSync(d.file), d.file, 6000);
    await work(g, image, { corners: d.corners?.map(([x,y])=>({x,y})) ?? FULL_FRAME, rotation: 0, focalLength }, d.file.split('/').pop().replace('.jpg',''), d);
    image.dispose();
  }
}
