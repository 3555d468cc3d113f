# From the repository's root: docker build -f server/Dockerfile .
FROM node:22-slim AS build
WORKDIR /repo
COPY package.json package-lock.json ./
COPY mobile/package.json mobile/
COPY shared/package.json shared/
COPY server/package.json server/
RUN npm ci --workspace server --ignore-scripts
COPY shared/src shared/src
COPY server/src server/src
RUN npm run build --workspace server

# One bundled file, with no packages and no demo sign-in.
FROM node:22-slim
WORKDIR /app
COPY --from=build /repo/server/dist/server.cjs .
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080
USER node
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server.cjs"]
