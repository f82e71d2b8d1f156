import type { Symptom } from "./symptoms";

export interface SymptomGuide {
  /** What to look at first. */
  hint: string;
  /** Three to five. `signs` distinguishes a cause from the others. */
  causes: readonly { name: string; signs: string }[];
  /** None needs a product. */
  firstSteps: readonly string[];
}

/** Names no pesticide or dose, and states no diagnosis. docs/care-plan.md lists the sources. */
export const SYMPTOM_GUIDES: Record<Symptom, SymptomGuide> = {
  spots: {
    hint: "Their shape, and whether they spread, say the most.",
    causes: [
      {
        name: "A fungus",
        signs: "Round spots with rings or a dark rim. Often low leaves first, after wet weather.",
      },
      {
        name: "Bacteria",
        signs: "Wet-looking spots with straight sides, because they stop at the veins.",
      },
      { name: "Rust", signs: "Raised orange or brown dots underneath, which rub off on a tissue." },
      {
        name: "Sunburn",
        signs: "Pale, papery patches on exposed leaves. New leaves grow clean.",
      },
    ],
    firstSteps: [
      "Pick off the worst leaves while they are dry, no more than a third of them. Bin them, with any fallen ones.",
      "Water the soil, not the leaves, and do it in the morning.",
      "Give the plant room for air to move.",
      "Wash your hands and tools before the next plant.",
    ],
  },
  yellowing: {
    hint: "Which leaves turn first says the most.",
    causes: [
      { name: "Age", signs: "Only the lowest leaf or two, with no spots. The rest looks well." },
      {
        name: "Too much or too little water",
        signs: "Soft leaves and soil that stays wet, or crisp leaves and dry soil.",
      },
      { name: "Too little feed", signs: "Older leaves fade evenly, and growth is slow." },
      {
        name: "Too little iron",
        signs: "The newest leaves turn yellow, but their veins stay green.",
      },
      {
        name: "Sap-sucking pests",
        signs: "Fine pale speckles, or sticky leaves. Look underneath.",
      },
    ],
    firstSteps: [
      "Feel the soil a finger deep before you water.",
      "Check that the pot or bed drains.",
      "Look under a few leaves.",
      "Note whether old or new leaves turn next.",
    ],
  },
  coating: {
    hint: "Note its colour, and which side of the leaf it is on.",
    causes: [
      {
        name: "Powdery mildew",
        signs: "White patches like flour, on either side. It spreads in dry weather too.",
      },
      {
        name: "Downy mildew",
        signs: "Yellow patches on top, and grey or purple fuzz under them, in damp weather.",
      },
      {
        name: "Grey mould",
        signs: "Grey fur on soft, brown leaves or old flowers, in cool, still air.",
      },
      {
        name: "Sooty mould",
        signs: "A black film on sticky leaves. It wipes off, and points to insects above it.",
      },
    ],
    firstSteps: [
      "Remove the worst leaves and any dead flowers, and bin them.",
      "Space or thin the plants, and air a greenhouse.",
      "Water the soil, not the leaves, and do it in the morning.",
      "If the leaves are sticky, look for insects under them.",
    ],
  },
  edges: {
    hint: "Edges dry first when water can't reach the leaf.",
    causes: [
      { name: "Dry soil, heat or wind", signs: "Crisp edges, worst on the sunny or windy side." },
      {
        name: "Too much feed or salt",
        signs: "Brown tips after feeding, or a white crust on the soil.",
      },
      {
        name: "Damaged roots",
        signs: "It follows a move, digging nearby, or soil that stays wet.",
      },
      {
        name: "Too little potassium",
        signs: "Older leaves turn yellow at the edge, then brown. The middle stays green.",
      },
    ],
    firstSteps: [
      "Feel the soil a finger deep. If it is dry, water slowly and deeply.",
      "Stop feeding for now. Rinse a crusted pot through with plain water.",
      "Shelter the plant from afternoon sun, wind or a heater.",
      "Judge by the new leaves: brown edges don't turn green again.",
    ],
  },
  holes: {
    hint: "Look for what the eater left behind.",
    causes: [
      { name: "Slugs or snails", signs: "Uneven holes that appear overnight, with shiny trails." },
      { name: "Caterpillars", signs: "Chewed edges or large holes, with dark pellets nearby." },
      {
        name: "Beetles",
        signs: "Many tiny holes, or lacy leaves. They jump or drop when you touch the plant.",
      },
      { name: "Earwigs", signs: "Ragged holes that appear overnight, with no trails." },
      {
        name: "Old leaf spots",
        signs: "Small holes with a brown rim, where a spot dried and fell out.",
      },
    ],
    firstSteps: [
      "Look under the leaves, and again after dark with a torch.",
      "Pick off what you find chewing, wearing gloves.",
      "Clear boards, pots and dead leaves where they hide.",
      "Watch the new leaves. A grown plant can spare a few holes.",
    ],
  },
  insects: {
    hint: "Many insects are harmless, and some eat pests.",
    causes: [
      {
        name: "Aphids",
        signs: "Soft, pear-shaped and clustered on new shoots. Leaves curl and feel sticky.",
      },
      { name: "Whiteflies", signs: "Tiny white insects that fly up when you shake the plant." },
      {
        name: "Scale or mealybugs",
        signs: "Bumps that don't move, or tufts like cotton, on stems and veins.",
      },
      { name: "Thrips", signs: "Slivers that leave silvery streaks and tiny black dots." },
      {
        name: "Helpful insects",
        signs: "Ladybirds, lacewings and their young, hunting among the others.",
      },
    ],
    firstSteps: [
      "Move a potted plant away from the others.",
      "Knock soft pests off with a jet of water, and repeat every few days.",
      "Wipe or scrape off the ones that don't move.",
      "Leave helpful insects where they are.",
    ],
  },
  webbing: {
    hint: "Look at how fine the silk is, and what lives in it.",
    causes: [
      {
        name: "Spider mites",
        signs: "Very fine silk under speckled or yellow leaves, often in hot, dry weather.",
      },
      {
        name: "Caterpillars",
        signs: "Leaves rolled or tied with silk, with chewing and dark pellets inside.",
      },
      {
        name: "Spiders",
        signs: "A web between stems, and undamaged leaves. They eat pests, so leave them.",
      },
    ],
    firstSteps: [
      "Tap a leaf over white paper. Specks that move point to mites.",
      "Rinse under the leaves with a firm jet of water, and repeat every few days.",
      "Move a potted plant away from the others, and don't let it dry out.",
      "Pick off rolled or thickly webbed leaves, and bin them.",
    ],
  },
  wilting: {
    hint: "Feel the soil first: too dry and too wet look alike.",
    causes: [
      {
        name: "Dry soil or heat",
        signs: "The whole plant droops or curls on a hot or dry day. Watering revives it.",
      },
      {
        name: "Waterlogged roots",
        signs: "It droops in wet soil. The roots may be brown and soft.",
      },
      {
        name: "A wilt disease",
        signs:
          "It yellows and droops from the bottom up, often on one side. Watering doesn't help.",
      },
      {
        name: "Sap-sucking pests",
        signs: "New leaves are curled and sticky, with insects inside.",
      },
      {
        name: "Weedkiller or a virus",
        signs: "New leaves grow twisted, narrow or mottled, with no insects in sight.",
      },
    ],
    firstSteps: [
      "Feel the soil a finger deep, and water only if it is dry.",
      "If it is wet, empty the saucer and let it drain.",
      "Shade the plant in the hottest hours.",
      "If it droops day after day in moist soil, ask a local specialist.",
    ],
  },
};

export const SYMPTOM_GUIDE_CAVEAT = "These are possibilities, not a diagnosis.";
