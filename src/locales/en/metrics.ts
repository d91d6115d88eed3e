export const metrics = {
  names: {
    weightKg: 'Weight',
    bmi: 'BMI',
    idealWeightKg: 'Ideal weight',
    bodyFatPct: 'Body fat',
    subcutFatPct: 'Subcutaneous fat',
    visceralFat: 'Visceral fat',
    muscleKg: 'Muscle mass',
    skeletalMusclePct: 'Skeletal muscle',
    boneKg: 'Bone mass',
    proteinPct: 'Protein',
    fatFreeKg: 'Fat-free mass',
    waterPct: 'Body water',
    bmrKcal: 'BMR',
    metabolicAge: 'Metabolic age',
    bodyScore: 'Body score',
    bodyType: 'Body type',
  },
  typicalWeight: 'Typical weight',
  notMeasured: 'Not measured',
  adultsOnly: 'From age 18',
  groups: {
    size: 'Size',
    fat: 'Fat',
    lean: 'Muscle and bone',
    energy: 'Water and energy',
    overall: 'Overall',
  },
  bands: { low: 'Low', healthy: 'Healthy', high: 'High' },
  bodyTypes: {
    slight: 'Slight',
    lean: 'Lean',
    leanMuscular: 'Lean muscular',
    lightBuild: 'Light build',
    balanced: 'Balanced',
    muscular: 'Muscular',
    softBuild: 'Soft build',
    fullBuild: 'Full build',
    solidBuild: 'Solid build',
  },
  about: {
    weightKg:
      'Everything the scale carries. Food, drink and salt move it from one day to the next, so the weekly trend says more than any one reading.',
    bmi: 'Your weight set against your height. It is a quick guide that cannot tell what the weight is made of.',
    idealWeightKg:
      'The weight at which your BMI would be 22, near the middle of the healthy range. It is a landmark, not a target: anywhere in the range is fine.',
    bodyFatPct:
      'The share of your weight that is fat. Drinking, exercise and a shower all shift the estimate, so weigh barefoot at the same time of day and follow the trend.',
    subcutFatPct:
      'The fat just under the skin, as a share of your weight. A scale cannot see where fat sits, so this is the usual part of total fat for your age and sex.',
    visceralFat:
      'A level for the fat around the organs, the kind most closely tied to heart health. It is worked out from total fat, height and age; a tape round the waist is a good second opinion.',
    muscleKg:
      'All of your lean soft tissue, organs and their water included. Heavier people carry more of it.',
    skeletalMusclePct:
      'The muscles that move you, as a share of your weight. It rises when you build muscle, and also when you lose fat.',
    boneKg:
      'An estimate of the mineral in your skeleton, from your fat-free mass. It changes very slowly and is not a bone-density test.',
    proteinPct:
      'What is left of your lean mass without its water and bone, as a share of your weight. It follows your muscle, not what you ate.',
    fatFreeKg:
      'Your weight without its fat: muscle, organs, bone and water. If it holds steady while your weight falls, you are mostly losing fat.',
    waterPct:
      'The share of your weight that is water. Lean tissue holds far more than fat does, so it mirrors body fat. It is not a hydration test.',
    bmrKcal:
      'Basal metabolic rate: the energy that your body would use in a day of complete rest. Moving about adds to it, so it is not an amount to eat.',
    metabolicAge:
      'Your age, moved up or down by how your fat compares with the top of its healthy range. It is a rule of thumb and predicts nothing.',
    bodyScore:
      'It starts at 100 and loses points for body fat, BMI, muscle and visceral fat outside their ranges. It is a summary, not a diagnosis.',
    bodyType:
      'Where your body fat and muscle mass place you on a grid of nine builds. It describes this weigh-in, and can change near a border.',
  },
  youth: {
    weightKg:
      'Gaining weight is part of growing. The range is for your age and height, and moves as you do.',
    bmi: 'Your weight set against your height, compared with others of your age. It often jumps around a growth spurt.',
    idealWeightKg:
      'The middle weight for people of your age and height. It is not a target: healthy bodies come in many sizes.',
    bodyScore:
      'A rough summary of how close these figures are to the usual ones for your age. Growing bodies vary a lot, and it is not a grade.',
    bodyType:
      'A rough description of your build today. It will keep changing as you grow.',
  },
  advice: {
    bmi_low: 'If you did not mean to be this light, talk to a doctor.',
    bmi_high: 'Very muscular people can be above the range and well.',
    bodyFatPct_low: 'Some fat is essential, so lower is not always better.',
    bodyFatPct_high:
      'Small, steady changes in food and activity bring it down.',
    visceralFat_high: 'It is often the first to fall with regular exercise.',
    muscleKg_low: 'Strength exercise and enough protein help to build it.',
  },
}

export const report = {
  more: 'Edit, move or delete',
  demo: 'Demo reading',
  rangeLabel: 'Healthy range: {{low}} to {{high}}',
  scaleSaid: 'The scale’s own figure was {{figure}}.',
  estimated:
    'This scale measures only weight. The other figures are estimated from weight, height, age and sex.',
  reportedFat:
    'These figures follow from the body fat that was entered, or that the scale worked out by itself.',
  athlete:
    'Athlete mode: a formula for trained bodies, and a lower healthy limit for fat.',
  youth:
    'These ranges are for your age. Growing bodies vary a lot, so ask a doctor or nurse before changing what you eat.',
  weightOnly: {
    pregnancy:
      'Pregnancy mode: body-composition estimates and healthy ranges do not hold in pregnancy, so they are hidden. Your midwife or doctor can tell you what gain to expect.',
    typedIn:
      'Weight only: this was entered by hand. Step on your scale for the full report.',
    noImpedance:
      'Weight only: the scale sent no body-composition reading. If it has metal pads, stand on them with bare, dry feet until it finishes.',
    impedanceOutOfRange:
      'Weight only: the reading through your feet was outside what a body gives. Try again with bare, dry feet on the pads.',
    impedanceDoesNotFitBody:
      'Weight only: the reading through your feet does not fit this height and weight. Check the profile, and try again with bare feet.',
    bodyOutOfRange:
      'Weight only: the formulas do not cover this age, height and weight. Check that this is the right profile.',
    fatOutOfRange:
      'Weight only: the result fell outside what the formulas can be trusted for. Try again with bare, dry feet.',
  },
  score: {
    healthy: 'Healthy',
    close: 'Near the range',
    outside: 'Outside the range',
  },
  grid: {
    label: '{{fat}}. {{muscle}}.',
    fat: { low: 'Low fat', healthy: 'Healthy fat', high: 'High fat' },
    muscle: {
      low: 'Low muscle',
      healthy: 'Healthy muscle',
      high: 'High muscle',
    },
  },
  disclaimer: 'These values are wellness estimates, not a medical diagnosis.',
}

export const measurements = {
  add: 'Add a weigh-in',
  addFor: 'Add a weigh-in for {{name}}',
  edit: 'Edit weigh-in',
  openReport: 'Open report',
  move: 'Move to another profile',
  saved: 'Weigh-in saved',
  moved: 'Moved to {{name}}',
  removed: 'Weigh-in deleted',
  staysInHealth: '{{message}}. Remove the old value in Apple Health.',
  removeInHealth:
    'If you change, move or delete this, Apple Health keeps the old value. To remove it, open Health, then Body Measurements, the metric and Show All Data.',
  sources: { scale: 'Scale', manual: 'Manual', demo: 'Demo' },
}
