FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm run build && npm pack --ignore-scripts --pack-destination /tmp

FROM node:24-bookworm-slim
COPY --from=build /tmp/forecourt-*.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/forecourt-*.tgz && rm /tmp/forecourt-*.tgz && install -d -m 700 -o node -g node /data /backups
# The image holds no database: give it MONGODB_URI, as docker-compose.yml does.
ENV DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["forecourt", "start"]
