// How each marketplace's listing form works, as data. docs/listing.md describes the fields.
// Title limits, fees and the kinds of item that each takes are in common/marketplaces.json.
import { FASHION_GUIDES } from './fashion';
import { GENERAL_GUIDES } from './general';
import { LOCAL_GUIDES } from './local';

const GUIDES = [...GENERAL_GUIDES, ...FASHION_GUIDES, ...LOCAL_GUIDES];

export const guideFor = (market) => GUIDES.find((guide) => guide.market === market);
