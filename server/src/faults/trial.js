import { inspect } from 'node:util';
import { badValuesFor } from './badValues.js';
import { DEPTH, SEED, randomFor } from './effort.js';
import { pathsOf, valueAt, withValueAt } from './operations.js';
import { faultOf, isTaken } from './outcomes.js';
import { ROLES, createScene } from './scene.js';
import { validInput } from './validInput.js';

const MAX_DRAWS = 300;
const WHOLE_PARTS = ['params', 'query'];

const show = (value) =>
    inspect(value, { depth: 4, maxStringLength: 60, maxArrayLength: 3, breakLength: Infinity });

/**
 * Puts one operation through bad input. It first draws valid input until every field has been in
 * a call that succeeded. Those draws are its recipes: each is made again with one part spoilt, so
 * that nothing else keeps the call from the database.
 */
export class Trial {
    faults = [];
    recipes = [];

    /** `send(operation, person, input, scene)` gives an outcome. `afterWrite(scene, role)` is optional. */
    constructor(server, operation, { send, afterWrite }) {
        Object.assign(this, { server, operation, send, afterWrite });
        this.random = randomFor(operation.name);
        this.paths = pathsOf(operation.schema).filter((path) => !WHOLE_PARTS.includes(path));
        this.renewScene();
    }

    renewScene() {
        this.scene = createScene(this.server);
        this.isSceneUsed = false;
    }

    recipesWith(path) {
        return this.recipes.filter(({ input }) => valueAt(input, path) !== undefined);
    }

    /** The fields that were in no call that succeeded. */
    get unreached() {
        if (this.recipes.length === 0) return ['the handler'];
        return this.paths.filter((path) => this.recipesWith(path).length === 0);
    }

    async call({ role, draw }, spoil) {
        const { operation, scene } = this;
        const random = randomFor(`${operation.name} ${draw}`);
        const input = spoil(await validInput(operation, { scene, role, random }));
        const outcome = await this.send(operation, await scene.get(role), input, scene).catch(
            (error) => ({ fault: error.message, status: 500 }),
        );
        const fault = faultOf(outcome);
        if (fault) this.faults.push(`${fault} from ${show(input)} (FAULT_SEED=${SEED})`);
        if (isTaken(outcome) && operation.method !== 'GET') {
            this.isSceneUsed = true;
            await this.afterWrite?.(scene, role, this.faults);
        }
        return { ...outcome, input };
    }

    /** A write can use up its scene, as deleting does. A refusal that this may explain is tried afresh. */
    async attempt(recipe, spoil = (input) => input) {
        const outcome = await this.call(recipe, spoil);
        const problems = Object.values(outcome.answer?.fields ?? {});
        const blamesInput = problems.length > 0 && !/^WRONG/.test(problems[0]);
        if (isTaken(outcome) || blamesInput || !this.isSceneUsed) return outcome;
        this.renewScene();
        return this.call(recipe, spoil);
    }

    async findRecipes() {
        const isDone = (draw) => draw >= DEPTH && this.unreached.length === 0;
        for (let draw = 0; draw < MAX_DRAWS && !isDone(draw); draw++) {
            const role = this.recipes[0]?.role ?? ROLES[draw % ROLES.length];
            const outcome = await this.attempt({ role, draw });
            if (isTaken(outcome)) this.recipes.push({ role, draw, input: outcome.input });
        }
    }

    async spoilEachField() {
        for (const path of this.paths) {
            const recipes = this.recipesWith(path);
            const valid = valueAt(recipes[0].input, path);
            for (const value of badValuesFor(path, valid, this.random)) {
                await this.attempt(this.random.pick(recipes), (input) =>
                    withValueAt(input, path, value),
                );
            }
        }
    }
}
