import type { Region } from "./regions";

export type RegionListItem =
  | { type: "region"; key: string; region: Region }
  | { type: "smallRegionsToggle"; key: string; regionCount: number };

function createRegionItem(region: Region): RegionListItem {
  return { type: "region", key: region.geohash, region };
}

/** The centre and the counted regions get a row each. The other small groups share one. */
export function listRegionItems(regions: Region[], isExpanded: boolean): RegionListItem[] {
  const isCollapsible = ({ type, direction }: Region) => type === "small" && direction !== null;
  const smallRegions = regions.filter(isCollapsible);
  const items = regions.filter((region) => !isCollapsible(region)).map(createRegionItem);
  if (smallRegions.length === 0) return items;
  return [
    ...items,
    { type: "smallRegionsToggle", key: "smallRegions", regionCount: smallRegions.length },
    ...(isExpanded ? smallRegions.map(createRegionItem) : []),
  ];
}
