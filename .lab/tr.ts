import fs from 'node:fs';
import { each, G } from './common';
import { planeOf, besideSide, lengthOfSide } from '@/lib/imaging/bend/plane';
import { readEdgeMap, alongAt } from '@/lib/imaging/bend/edgeMap';
import { traceEdge } from '@/lib/imaging/bend/trace';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { project } from '@/lib/imaging/flatten/perspective';
fs.mkdirSync('/tmp/b/d',{recursive:true});
each(process.argv[2], (g, im, crop, name, d) => inDrawScope(g, scope => {
  G.D={}; const plane = planeOf(sizeOf(im), crop);
  const traces=[0,1,2,3].map(s=>{const t=traceEdge(readEdgeMap(scope,im,plane,s),lengthOfSide(plane,s),G.T('anch',20)); return t.inward.map((v,i)=>({...project(plane.toPhoto,besideSide(plane,s,alongAt(i),v)),e:t.evidence[i]}))});
  fs.writeFileSync(`/tmp/b/d/${name}.json`,JSON.stringify({file:d.file,corners:crop.corners,traces,...G.D}));
}));
