import fs from 'node:fs';
import { each, G } from './common';
import { planeOf } from '@/lib/imaging/bend/plane';
import { followPaper } from '@/lib/imaging/bend/followPaper';
import { sidesOf, bendOf, flatGrid } from '@/lib/imaging/bend/bend';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { project, fromUnitSquare } from '@/lib/imaging/flatten/perspective';
import { meshOf } from '@/lib/imaging/flatten/warp';
import { renderPage } from '@/lib/imaging/page';
import { PAGE_QUALITY } from '@/lib/pdf/options';
const out = process.argv[3]; if (out) fs.mkdirSync('/tmp/b/'+out,{recursive:true});
each(process.argv[2], (g, im, c0, name, d) => {
  G.D={}; const plane = planeOf(sizeOf(im), c0);
  if (/00411-curled|12675-flat/.test(name)) c0.rotation = 90;
  const crop = process.env.PLAIN ? c0 : followPaper(g, im, c0);
  const traces=(G.D.traces??[]).map(t=>t.map(p=>({...project(plane.toPhoto,p),e:p.e})));
  const outline = crop.bend && sidesOf(crop.bend).map(s=>s.map(p=>project(fromUnitSquare(crop.corners),p)));
  fs.writeFileSync(`/tmp/b/d/${name}.json`,JSON.stringify({file:d.file,corners:c0.corners,crop,traces:process.env.TR?traces:[],outline,strokes:G.D.strokes?.[0]}));
  if (process.env.V) console.log(name, JSON.stringify({...G.D,traces:undefined,strokes:undefined}).replaceAll('"',''));
  if (out) { fs.writeFileSync(`/tmp/b/${out}/${name}.jpg`, renderPage(g, im, crop, { filter: (process.env.F ?? 'auto') as any, brightness: 0, contrast: 0 }, PAGE_QUALITY.high).jpeg);
   fs.writeFileSync(`/tmp/b/${out}/${name}.mesh`, JSON.stringify(meshOf(sizeOf(im),crop,crop.bend??bendOf(flatGrid(21,27))))); }
});
