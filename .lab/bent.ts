import {writeFileSync} from 'fs';
import {loadGraphics} from '@/scripts/support/nodeGraphics';
import {drawScene} from '@/scripts/scenes/scene';
import {createPen} from '@/scripts/scenes/pen';
import {SAMPLE_PAGES} from '@/scripts/scenes/samplePages';
loadGraphics().then(g=>{
const B:any[]=[[{shape:'arch',slope:30,direction:0}],[{shape:'arch',slope:30}],[{shape:'liftedEnd',slope:50,direction:45}],[{shape:'gutter',slope:50,direction:0}],[{shape:'folded',slope:15}],[{shape:'folded',slope:-10,creases:[.5]},{shape:'folded',slope:8,creases:[.5],direction:0}],[{shape:'rumpled',slope:15}],[{shape:'liftedEnd',slope:40,direction:270}]];
const im=g.render({width:2000,height:1334},c=>B.forEach((bends,i)=>{const t=Date.now();const s=drawScene(g,{...SAMPLE_PAGES['page-1.jpg'],bends,size:{width:500,height:667}});console.log(Date.now()-t);const X=i%4*500,Y=(i>>2)*667;c.drawImage(s.image,X,Y);for(const p of [...s.corners,s.locate({x:22,y:22})])createPen(g.skia,c).box('blue',X+p.x*500-2,Y+p.y*667-2,4,4)}));
writeFileSync('/tmp/upright-lab/a.png',im.encodeToBytes())})
