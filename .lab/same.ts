import {createHash} from 'crypto';
import {loadGraphics} from '@/scripts/support/nodeGraphics';
import {drawScene} from '@/scripts/scenes/scene';
import {SAMPLE_PAGES} from '@/scripts/scenes/samplePages';
import {readPixels} from '@/lib/imaging/drawing/pixels';
loadGraphics().then(g=>{const s=drawScene(g,{...SAMPLE_PAGES['page-3.jpg'],size:{width:600,height:800}});console.log(createHash('md5').update(readPixels(s.image).rgba).update(JSON.stringify(s.corners)).digest('hex'))})
