import common from './common.json';
import home from './home.json';
import learn from './learn.json';
import player from './player.json';
import quiz from './quiz.json';
import parent from './parent.json';
import experiments from './experiments.json';
import games from './games.json';
import quizGame from './quizGame.json';
import review from './review.json';
import packs from './packs.json';
import glossary from './glossary.json';
import favourites from './favourites.json';
import toolPuzzle from './toolPuzzle.json';
import candyToss from './candyToss.json';
import balloon from './balloon.json';
import labs from './labs.json';
import workLabs from './workLabs.json';
import energyLabs from './energyLabs.json';
export default {
  common,
  home,
  learn,
  player,
  quiz,
  parent,
  experiments,
  games,
  quizGame,
  review,
  packs,
  glossary,
  favourites,
  toolPuzzle,
  candyToss,
  balloon,
  labs,
  workLabs,
  energyLabs,
};
