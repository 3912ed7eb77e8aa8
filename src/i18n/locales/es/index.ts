import ads from './ads.json';
import app from './app.json';
import backup from './backup.json';
import catalog from './catalog.json';
import categories from './categories.json';
import common from './common.json';
import counter from './counter.json';
import day from './day.json';
import goal from './goal.json';
import gym from './gym.json';
import home from './home.json';
import lock from './lock.json';
import navigation from './navigation.json';
import quotes from './quotes.json';
import reminder from './reminder.json';
import rewards from './rewards.json';
import settings from './settings.json';
import stats from './stats.json';
import timer from './timer.json';
import widget from './widget.json';

export const es = {
  ads,
  app,
  backup,
  catalog,
  categories,
  common,
  counter,
  day,
  goal,
  gym,
  home,
  lock,
  navigation,
  quotes,
  reminder,
  rewards,
  settings,
  stats,
  timer,
  widget,
};
