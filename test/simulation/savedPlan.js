/** A save also stamps the plan, logs its amount, and may clear a carrier match. */
const SET_BY_A_SAVE = ['updatedAt', 'earlierAmounts', 'freeListId', 'carrierMatches'];

const isSame = (one, other) => one === other || JSON.stringify(one) === JSON.stringify(other);

/** Holds that the app shows the plan last saved: no failed save, and no earlier plan. */
export function watchSavedPlan(life) {
  let saved = null;
  let unanswered = [];
  let unreadableText;

  const isSavedWith = (change, plan) =>
    Object.entries({ ...saved, ...change }).every(
      ([field, value]) => SET_BY_A_SAVE.includes(field) || isSame(plan?.[field], value),
    );

  return {
    onSaveAsked: (change) => unanswered.push(change),

    onSaveAnswered(worked, { plan }) {
      const change = unanswered.shift();
      life.count(worked ? 'save worked' : 'save failed');
      if (!worked) return;
      if (!isSavedWith(change, plan)) life.fail('A save did not give the plan that was asked for');
      saved = plan;
    },

    onOpen({ plan, planUnreadable }, unusable) {
      if (planUnreadable !== unusable.has('plan')) life.fail('An unreadable plan is misreported');
      if (planUnreadable) {
        life.count('unreadable plan reported');
        [saved, unreadableText] = [null, unusable.get('plan')];
      }
      // A save that a kill cut short may or may not have been stored.
      if (unanswered.length > 0 && plan && isSavedWith(unanswered[0], plan)) saved = plan;
      unanswered = [];
    },

    afterStep({ plan }) {
      if (!isSame(plan, saved)) life.fail('The plan shown is not the one last saved');
      if (unreadableText !== undefined && !life.disk.holds(unreadableText)) {
        life.fail('An unreadable plan was thrown away');
      }
    },
  };
}
